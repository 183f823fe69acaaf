html {
  background: #555;
}

/* A phone's width. The transform keeps sheets and dialogs inside it. */
html body {
  max-width: 430px;
  margin: auto;
  transform: translateZ(0);
}

#workbench {
  position: fixed;
  top: 0;
  right: 0;
  max-width: 210px;
  padding: 4px 8px;
  background: #fff;
  color: #000;
  font: 13px sans-serif;
}

#workbench button {
  margin: 2px;
}
