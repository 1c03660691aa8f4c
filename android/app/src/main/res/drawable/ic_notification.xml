<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group android:translateX="-28" android:translateY="-28">
        <path android:strokeColor="#FFFFFF" android:strokeWidth="3" android:pathData="M42,32h24a4,4 0 0 1 4,4v36a4,4 0 0 1 -4,4h-24a4,4 0 0 1 -4,-4v-36a4,4 0 0 1 4,-4z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="3" android:strokeLineCap="round" android:pathData="M52.5,43a8.5,8.5 0 1 0 0,17a8.5,8.5 0 1 0 0,-17zM58.7,57.7l5.3,5.3" />
        <path android:fillColor="#FFFFFF" android:pathData="M52.5,46.5q0.8,4.2 5,5q-4.2,0.8 -5,5q-0.8,-4.2 -5,-5q4.2,-0.8 5,-5z" />
    </group>
</vector>
