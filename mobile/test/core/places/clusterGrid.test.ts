import { getDistanceM, HONG_KONG_CENTRE, METRES_PER_LATITUDE_DEGREE } from '@/core/geo';
import {
  createCameraGrid,
  getCircleCorners,
  mergeOverlappingClusters,
} from '@/core/places/clusterGrid';

const createGrid = (zoom: number, centre = HONG_KONG_CENTRE) =>
  createCameraGrid({ centre, zoom }, 800);

test('the corners lie one radius beyond the centre on each axis', () => {
  const [, { lat, lon }] = getCircleCorners(HONG_KONG_CENTRE, 7000);

  expect(getDistanceM(HONG_KONG_CENTRE, { ...HONG_KONG_CENTRE, lat })).toBeCloseTo(7000, 0);
  expect(getDistanceM(HONG_KONG_CENTRE, { ...HONG_KONG_CENTRE, lon })).toBeCloseTo(7000, 0);
});

test('one more zoom level halves the cells', () => {
  expect(createGrid(12).cellSizeM / createGrid(13).cellSizeM).toBeCloseTo(2, 1);
});

test('panning keeps the cell size', () => {
  expect(createGrid(13, { lat: 22.35, lon: 114.2 }).cellSizeM).toBe(createGrid(13).cellSizeM);
});

test('a view of the whole world stays within the limits of the API', () => {
  expect(createGrid(0)).toEqual({
    cellSizeM: 14_000,
    west: -180,
    south: -90,
    east: 180,
    north: 90,
  });
});

describe('mergeOverlappingClusters', () => {
  const CELL_SIZE_M = 1000;
  const createCluster = (northM: number, count: number) => ({
    lat: northM / METRES_PER_LATITUDE_DEGREE,
    lon: 0,
    count,
    place: null,
  });

  test('adds a marker to the larger one that it overlaps', () => {
    const clusters = [createCluster(0, 3), createCluster(300, 20), createCluster(1500, 4)];

    expect(mergeOverlappingClusters(clusters, CELL_SIZE_M)).toEqual([
      createCluster(300, 23),
      createCluster(1500, 4),
    ]);
  });

  test('keeps two single places apart', () => {
    const clusters = [createCluster(0, 1), createCluster(300, 1)];

    expect(mergeOverlappingClusters(clusters, CELL_SIZE_M)).toEqual(clusters);
  });
});
