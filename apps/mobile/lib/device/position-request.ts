export interface PositionRequest {
  /** The exact position, or null when refused. Only `locateApproximately` may read it. */
  position: Promise<{ lat: number; lng: number } | null>;
}
