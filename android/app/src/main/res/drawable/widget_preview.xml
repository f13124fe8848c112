<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="180dp" android:height="90dp" android:viewportWidth="180" android:viewportHeight="90">
  <path android:fillColor="#FFFFFF" android:pathData="M16,0h148a16,16 0,0 1,16 16v58a16,16 0,0 1,-16 16h-148a16,16 0,0 1,-16 -16v-58a16,16 0,0 1,16 -16z"/>
  <path android:pathData="M34,24a21,21 0,1 1,0 42a21,21 0,1 1,0 -42" android:strokeColor="#E3EAEE" android:strokeWidth="6"/>
  <path android:pathData="M34,24A21,21 0,1 1,13.4 48.9" android:strokeColor="#12B886" android:strokeLineCap="round" android:strokeWidth="6"/>
  <path android:pathData="M90,24a21,21 0,1 1,0 42a21,21 0,1 1,0 -42" android:strokeColor="#E3EAEE" android:strokeWidth="6"/>
  <path android:pathData="M90,24A21,21 0,1 1,72.3 33.7" android:strokeColor="#6A5CFF" android:strokeLineCap="round" android:strokeWidth="6"/>
  <path android:pathData="M146,24a21,21 0,1 1,0 42a21,21 0,1 1,0 -42" android:strokeColor="#E3EAEE" android:strokeWidth="6"/>
  <path android:pathData="M146,24A21,21 0,0 1,166.0 51.5" android:strokeColor="#0091FF" android:strokeLineCap="round" android:strokeWidth="6"/>
</vector>
