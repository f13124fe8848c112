<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#42B2FC</color>
  <color name="screen">#171717</color>
  <color name="backdrop_1">#1F8F97</color>
  <color name="backdrop_2">#14679A</color>
  <color name="backdrop_3">#1B1E24</color>
  <color name="backdrop_4">#171717</color>
</resources>
