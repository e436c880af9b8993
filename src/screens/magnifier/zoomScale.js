/** The slider is logarithmic, because a device's maximum can exceed 100× while most reading needs under 5×. */
export function convertToSliderPosition(zoom, maxZoom) {
  return maxZoom > 1 ? Math.log(zoom) / Math.log(maxZoom) : 0;
}

export function convertToZoom(sliderPosition, maxZoom) {
  return maxZoom ** sliderPosition;
}

export function formatZoom(zoom) {
  return `${zoom.toFixed(1)}×`;
}
