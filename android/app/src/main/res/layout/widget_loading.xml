<?xml version="1.0" encoding="utf-8"?>
<!-- Shown until JavaScript has drawn the widget. -->
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@color/screen"
  android:gravity="center"
  android:text="@string/app_name"
  android:textColor="@color/accent"/>
