<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent" android:layout_height="match_parent" android:fitsSystemWindows="true">
  <LinearLayout android:layout_width="match_parent" android:layout_height="wrap_content"
    android:orientation="vertical" android:padding="24dp">
    <ImageView android:layout_width="64dp" android:layout_height="64dp"
      android:importantForAccessibility="no" android:src="@mipmap/ic_launcher"/>
    <TextView android:layout_width="match_parent" android:layout_height="wrap_content" android:layout_marginTop="20dp"
      android:text="@string/rationale_title" android:textColor="?android:attr/textColorPrimary"
      android:textSize="24sp" android:textStyle="bold"/>
    <TextView android:layout_width="match_parent" android:layout_height="wrap_content" android:layout_marginTop="12dp"
      android:lineSpacingMultiplier="1.2" android:text="@string/rationale_body"
      android:textColor="?android:attr/textColorPrimary" android:textSize="15sp"/>
    <Button android:id="@+id/close_button" style="@style/Widget.AppCompat.Button.Colored"
      android:layout_width="match_parent" android:layout_height="wrap_content" android:layout_marginTop="24dp"
      android:text="@string/rationale_close" android:textAllCaps="false"/>
  </LinearLayout>
</ScrollView>
