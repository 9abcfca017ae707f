/** The map's data, served to MapLibre through custom protocols so that nothing uses the network. */
import { toByteArray } from 'base64-js';
import type { GeoJSON, MultiPolygon, Position } from 'geojson';
import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol, type RangeResponse } from 'pmtiles';
import { merge } from 'topojson-client';
import type { MultiPolygon as TopologyPolygons, Topology } from 'topojson-specification';
import worldAtlas from 'world-atlas/land-50m.json';

import type { MessageFromPage } from '../src/components/map/messages';
import { sendToHost } from './bridge';

const ARCHIVE_KEY = 'archive';

export const ARCHIVE_URL = `pmtiles://${ARCHIVE_KEY}`;
export const WORLD_URL = 'world://land';

const pendingReads = new Map<number, (base64: string | null) => void>();
let lastRequestId = 0;

async function readRange(offset: number, length: number): Promise<RangeResponse> {
  const requestId = ++lastRequestId;
  const base64 = await new Promise<string | null>((resolve) => {
    pendingReads.set(requestId, resolve);
    sendToHost<MessageFromPage>({ type: 'readRange', requestId, offset, length });
  });
  if (base64 === null) {
    throw new Error(`reading ${length} bytes at offset ${offset} of the map archive failed`);
  }
  return { data: new Uint8Array(toByteArray(base64)).buffer };
}

export function receiveRange(requestId: number, base64: string | null): void {
  pendingReads.get(requestId)?.(base64);
  pendingReads.delete(requestId);
}

/** Continues longitudes past ±180°, so that a ring across the antimeridian is not drawn as a band. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLon = ring[0][0];
  return ring.map(([lon, lat]) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return [previousLon, lat];
  });
}

function buildWorldLand(): MultiPolygon {
  const topology = worldAtlas as unknown as Topology<{
    land: { type: 'GeometryCollection'; geometries: TopologyPolygons[] };
  }>;
  const { coordinates } = merge(topology, topology.objects.land.geometries);
  // Antarctica's ring encloses the pole, which this projection cannot draw.
  const polygons = coordinates.filter(([outerRing]) => outerRing[0][1] > -60);
  return { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(unwrapRing)) };
}

export function registerProtocols(): void {
  const protocol = new Protocol();
  protocol.add(new PMTiles({ getKey: () => ARCHIVE_KEY, getBytes: readRange }));
  addProtocol('pmtiles', protocol.tile);
  addProtocol('world', async (): Promise<{ data: GeoJSON }> => ({ data: buildWorldLand() }));
}
