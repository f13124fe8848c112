<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Wakemile</string>
  <string name="rationale_title">Your health data stays on this phone</string>
  <string name="rationale_body">Wakemile reads from Health Connect to learn your normal and score each day against it. It has no account, and it never uploads, sells or shares your health data. It keeps its copy out of backups, and never edits or deletes your records.\n\n<b>Sleep</b> gives your nights, your sleep need and your bedtime.\n\n<b>Heart rate variability and resting heart rate</b> give your recovery.\n\n<b>Heart rate</b> gives your zones, strain and stress.\n\n<b>Steps</b> tell sitting still from walking, for stress.\n\n<b>Exercise, distance and routes</b> give your splits, personal bests and map.\n\n<b>Blood pressure</b> gives your averages and your report.\n\n<b>Past data</b> lets scores start today, and <b>background access</b> has your morning call ready before you open the app.\n\nYou can withdraw any of these in Health Connect, and erase Wakemile’s copy in its Settings.</string>
  <string name="rationale_close">Close</string>
</resources>
