#viewer {
  height: 100%;
  background: none;
}

/* A flat picture fills the height, and the rider drags it sideways. */
#viewer.picture {
  overflow-x: auto;
  scrollbar-width: none;
}

#viewer.picture img {
  display: block;
  min-width: 100%;
  height: 100%;
  object-fit: cover;
}

/* The app shows its own loading and error states. */
.pnlm-load-box,
.pnlm-error-msg,
.pnlm-about-msg {
  display: none !important;
}
