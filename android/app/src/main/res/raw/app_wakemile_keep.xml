<?xml version="1.0" encoding="utf-8"?>
<!-- Named only from JavaScript, so resource shrinking cannot see the use. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification"/>
