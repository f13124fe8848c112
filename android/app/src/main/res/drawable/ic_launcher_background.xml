<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android" xmlns:aapt="http://schemas.android.com/aapt"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:pathData="M0,0h108v108h-108z">
    <aapt:attr name="android:fillColor">
      <gradient android:type="linear" android:startX="30" android:startY="18" android:endX="70" android:endY="90">
        <item android:offset="0" android:color="#0A4FC4"/>
        <item android:offset="0.55" android:color="#0091FF"/>
        <item android:offset="1" android:color="#40E0D0"/>
      </gradient>
    </aapt:attr>
  </path>
</vector>
