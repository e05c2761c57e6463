// A saved card is chosen by its id.
export const NEW_CARD = 'newCard';
export const WALLET = 'wallet';
