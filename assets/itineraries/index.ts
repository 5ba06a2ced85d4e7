/** The cover illustration of each itinerary, by its id. */
export const ITINERARY_COVERS: Record<string, number> = {
  dotonbori: require("./dotonbori.svg"),
  "osaka-castle": require("./osaka-castle.svg"),
  umeda: require("./umeda.svg"),
  tennoji: require("./tennoji.svg"),
  bay: require("./bay.svg"),
  tsuruhashi: require("./tsuruhashi.svg"),
};

export const COVER_ASPECT_RATIO = 360 / 150;
