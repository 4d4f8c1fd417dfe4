/** A phone keeps covered screens laid out, so FlashList's own cell serves. */
export const ListCell = undefined;
