body > div,
body > canvas {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.maplibregl-canvas {
  display: block;
}
