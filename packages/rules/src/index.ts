// What the app needs too. Routes and prices are in ./network, which only the server loads.
export * from './books/mistaken-pass.util';
export * from './calendar/age.util';
export * from './calendar/date.util';
export * from './calendar/zone.util';
export * from './refusal.util';
export * from './ticket/refund.util';
export * from './ticket/status.util';
export * from './display/display.util';
export * from './disruption/disruption.util';
export * from './pass/index';
export * from './trip/index';
export * from './board.util';
