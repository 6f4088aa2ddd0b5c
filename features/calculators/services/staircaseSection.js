// The outline of a staircase seen from the side, in metres, with y upwards from the lower floor.
import { MM_PER_M } from '../constants';

/** Returns a list of `[x, y]` points for each flight, lowest first. The first flight includes the landing. */
export function buildFlightOutlines(inputs, { flightCount, flightRiserCount }) {
  const riseM = inputs.floorHeightM / flightCount;
  const riserM = riseM / flightRiserCount;
  const treadM = inputs.treadMm / MM_PER_M;
  const waistM = inputs.waistThicknessMm / MM_PER_M;
  const runM = (flightRiserCount - 1) * treadM;
  // The waist is measured square to the slope, so the soffit lies further than that below the steps.
  const soffitDropM = (waistM * Math.hypot(riserM, treadM)) / treadM;
  const getSoffitX = (y) => ((y + soffitDropM) * treadM) / riserM;
  const getSoffitY = (x) => Math.max(0, (x * riserM) / treadM - soffitDropM);

  function buildOutline(landingDepthM) {
    const endX = runM + landingDepthM;
    const soffitEndX = Math.min(endX, getSoffitX(riseM - waistM));
    const stepPoints = Array.from({ length: flightRiserCount }, (_, index) => [
      [index * treadM, index * riserM],
      [index * treadM, (index + 1) * riserM],
    ]).flat();
    const soffitEndY = getSoffitY(soffitEndX);
    return [
      ...stepPoints,
      [endX, riseM],
      [endX, soffitEndY],
      [soffitEndX, soffitEndY],
      [Math.min(soffitEndX, getSoffitX(0)), 0],
    ];
  }

  const lowerFlight = buildOutline(inputs.landingDepthM ?? 0);
  return flightCount === 1 ? [lowerFlight] : [lowerFlight, buildOutline(0).map(([x, y]) => [runM - x, riseM + y])];
}
