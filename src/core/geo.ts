export interface Coordinates {
  lat: number;
  lng: number;
}

const EQUATORIAL_RADIUS_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669438;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The distance on the plane that touches the WGS 84 ellipsoid midway between two nearby points. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const latitude = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  const curvature = 1 - ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2;
  const eastRadiusM = (EQUATORIAL_RADIUS_M * Math.cos(latitude)) / Math.sqrt(curvature);
  const northRadiusM = (EQUATORIAL_RADIUS_M * (1 - ECCENTRICITY_SQUARED)) / curvature ** 1.5;
  return (
    RADIANS_PER_DEGREE *
    Math.hypot((to.lng - from.lng) * eastRadiusM, (to.lat - from.lat) * northRadiusM)
  );
}
