.osaka-map.leaflet-container {
  --land: light-dark(#f3f0e8, #24272c);
  --water: light-dark(#b3d9f2, #17324d);
  --park: light-dark(#cfe8c3, #223a2b);
  --road: light-dark(#ffffff, #3a3e45);
  --rail: light-dark(#e08a7a, #a8594d);
  --name: light-dark(#5c5c63, #b4b6bd);
  flex: 1;
  isolation: isolate;
  background: var(--land);
  font-family: -apple-system, "Noto Sans CJK KR", system-ui, sans-serif;
}

.osaka-map :is(.pin, .cluster, .user, .name) > * {
  position: absolute;
  translate: -50% -50%;
}

.osaka-map :is(.pin, .cluster) > * {
  filter: drop-shadow(0 1px 2px rgb(0 0 0 / 25%));
}

.osaka-map .pin > * {
  translate: -50% -100%;
}

.osaka-map .user [role="img"] {
  width: 14px;
  height: 14px;
  border: 3px solid #ffffff;
  border-radius: 50%;
  background: #007aff;
  box-shadow: 0 0 0 8px rgb(0 122 255 / 20%);
}

.osaka-map button {
  display: block;
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
  pointer-events: auto;
}

.osaka-map .name {
  color: var(--name);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
  paint-order: stroke;
  -webkit-text-stroke: 3px var(--land);
}

.osaka-map.leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 0;
  border-radius: 22px;
}

.osaka-map.leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  border-color: var(--land);
  background: light-dark(#ffffff, #3a3a3c);
  color: light-dark(#000000, #ffffff);
  font:
    22px/42px system-ui,
    sans-serif;
}

/* Drawn by the style sheet, so that a search for a page's text does not find the map's names. */
.osaka-map .name > ::before {
  content: attr(data-name);
}
