/** The JSON messages between `StreetViewer` and its page (map/panoramaPage.ts). */

export interface MessageToPanoramaPage {
  type: 'show';
  url: string;
  isPanorama: boolean;
  /** Degrees clockwise from the centre of the panorama. */
  initialYaw: number;
}

/** `ready`: the page has started, or restarted, and shows nothing. */
export interface MessageFromPanoramaPage {
  type: 'ready' | 'loaded' | 'failed';
}
