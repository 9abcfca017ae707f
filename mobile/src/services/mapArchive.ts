/** The bundled PMTiles file. */
export interface MapArchive {
  readRange(offset: number, length: number): Promise<Uint8Array>;
}
