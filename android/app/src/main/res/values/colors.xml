<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="accent">#0071CE</color>
  <color name="screen">#ECF1F3</color>
  <color name="backdrop_1">#ABEBEB</color>
  <color name="backdrop_2">#78D0FF</color>
  <color name="backdrop_3">#C8FAF2</color>
  <color name="backdrop_4">#ECF1F3</color>
</resources>
