<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="80" android:rotation="-17">
        <path android:fillColor="#90CAF9" android:pathData="M43,36h22a4,4 0 0 1 4,4v30a4,4 0 0 1 -4,4h-22a4,4 0 0 1 -4,-4v-30a4,4 0 0 1 4,-4z" />
    </group>
    <group android:pivotX="54" android:pivotY="80" android:rotation="17">
        <path android:fillColor="#FFD700" android:pathData="M43,36h22a4,4 0 0 1 4,4v30a4,4 0 0 1 -4,4h-22a4,4 0 0 1 -4,-4v-30a4,4 0 0 1 4,-4z" />
    </group>
    <path android:fillColor="#FFFFFF" android:strokeColor="#1565C0" android:strokeWidth="1.5" android:pathData="M42,32h24a4,4 0 0 1 4,4v36a4,4 0 0 1 -4,4h-24a4,4 0 0 1 -4,-4v-36a4,4 0 0 1 4,-4z" />
    <path android:strokeColor="#1565C0" android:strokeWidth="3" android:strokeLineCap="round" android:pathData="M52.5,43a8.5,8.5 0 1 0 0,17a8.5,8.5 0 1 0 0,-17zM58.7,57.7l5.3,5.3" />
    <path android:fillColor="#1565C0" android:pathData="M52.5,46.5q0.8,4.2 5,5q-4.2,0.8 -5,5q-0.8,-4.2 -5,-5q4.2,-0.8 5,-5z" />
</vector>
