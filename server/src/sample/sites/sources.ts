import { loadCity } from "../../config/city";
import { SAMPLE_CITY } from "../../config/settings";

/** The sites take their ids and names from the city file: each is served under /sample/<id>/. */
export const { institutions: INSTITUTIONS, news: PUBLISHERS } = loadCity(SAMPLE_CITY);
