<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="widget_description">Your three rings and the day’s call.</string>
  <string name="widget_small">Rings and call</string>
  <string name="widget_medium">Today at a glance</string>
  <string name="widget_large">Today in detail</string>
</resources>
