<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@drawable/launch_gradient"/>
  <item android:drawable="@mipmap/ic_launcher" android:gravity="center" android:width="112dp" android:height="112dp"/>
</layer-list>
