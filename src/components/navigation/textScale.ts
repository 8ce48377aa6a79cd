/** Text over the map is large already, and each point that it grows hides more of the road. */
export const MAX_OVERLAY_TEXT_SCALE = 1.2;
