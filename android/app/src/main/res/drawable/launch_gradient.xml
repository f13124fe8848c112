<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:pathData="M0,0h108v108h-108z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="linear" android:startX="40" android:startY="0" android:endX="56" android:endY="108">
        <item android:offset="0" android:color="@color/backdrop_1"/>
        <item android:offset="0.22" android:color="@color/backdrop_2"/>
        <item android:offset="0.58" android:color="@color/backdrop_3"/>
        <item android:offset="0.95" android:color="@color/backdrop_4"/>
      </gradient>
    </aapt:attr>
  </path>
</vector>
