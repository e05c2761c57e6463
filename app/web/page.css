@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
  font-display: block;
}

html {
  height: 100%;
  background: color-mix(in srgb, CanvasText 10%, Canvas);
  overscroll-behavior: none;
}

/* A phone-width column. Layout containment keeps fixed overlays inside it. */
body {
  max-width: 480px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  contain: layout;
  background: Canvas;
}

#root {
  display: flex;
  height: 100%;
}

/* The browser finds its Japanese font while the scripts load, and not in the ticket's first frame. */
#root:empty::before,
#root:empty::after {
  content: 'きっぷ定期券 0a';
  font-family: system-ui, sans-serif;
  visibility: hidden;
}

#root:empty::after {
  font-weight: bold;
}
