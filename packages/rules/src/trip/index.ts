// What the app needs too. The options need the network, and are in ./options.
export * from './leg.util';
export * from './ticket-leg.util';
