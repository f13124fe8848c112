<?xml version="1.0" encoding="utf-8"?>
<!-- Shown until JavaScript has drawn the widget for the current date. -->
<TextView xmlns:android="http://schemas.android.com/apk/res/android"
  android:id="@+id/widget_loading"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="@color/screen"
  android:gravity="center"
  android:text="@string/app_name"
  android:textColor="@color/accent"/>
