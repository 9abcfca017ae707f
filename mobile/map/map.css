/* The few rules of MapLibre's style sheet that a map without controls or popups needs. */
.maplibregl-map {
  -webkit-tap-highlight-color: transparent;
}

.maplibregl-canvas {
  position: absolute;
  outline: none;
  touch-action: none;
}
