<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12 the system draws the launcher icon on the page colour in place of this. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item android:drawable="@drawable/ic_round" android:gravity="center" />
</layer-list>
