<?xml version="1.0" encoding="utf-8"?>
<!-- Drawn from src/assets/brand/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <group android:pivotX="54" android:pivotY="54" android:scaleX="0.6" android:scaleY="0.6">
    <path android:fillColor="#FFD25E" android:pathData="M42.5,33a11.5,11.5 0,1 0,23 0a11.5,11.5 0,1 0,-23 0z"/>
    <path android:strokeColor="#FFFFFF" android:strokeWidth="10.5" android:strokeLineCap="round"
      android:pathData="M19,41C24,56 28,80 37,80C45,80 47,57 54,57C61,57 63,80 71,80C80,80 84,56 89,41"/>
  </group>
</vector>
