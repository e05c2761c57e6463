export const errors = {
  offline: 'You are offline. Connect and try again.',
  timeout: 'The server did not answer in time. Try again.',
  unreachable: 'The server cannot be reached. Try again in a moment.',
  storage:
    'This device could not save the change, so nothing was sent. Free some space and try again.',
  invalidRequest: 'Something entered is not valid. Check it and try again.',
  unauthenticated: 'Your session has ended. Sign in again.',
  codeInvalid: 'That code is wrong or has expired.',
  notFound: 'This could not be found.',
  conflict: 'This has changed in the meantime. Check it and try again.',
  bodyTooLarge: 'That is too much to send.',
  tooManyRequests: 'Too many tries. Try again in {{minutes}} min.',
  internal: 'Something went wrong on our side. Try again.',
  unavailable: 'The service is busy. Try again in a moment.',
  stationNotSaleable: 'Tickets for this station are not sold in the app',
  sameStation: 'Choose two different stations',
  operatorStationRequired: 'Section must include an operator station',
  noAllowedRoute: 'No route on sale joins these stations',
  partnerOnlySection: 'This section lies wholly on the partner line',
  routeNotAllowed: 'This route is no longer on sale.',
  noExpressService: 'No express serves this whole section.',
  noChildVersion: 'This ticket has no child version.',
  notEligible: 'This ticket is for one named rider who meets its age limit.',
  notEligible_from:
    'This ticket is for one named rider aged {{minAge}} or over.',
  notEligible_upTo:
    'This ticket is for one named rider aged {{maxAge}} or under.',
  notEligible_between:
    'This ticket is for one named rider aged {{minAge}} to {{maxAge}}.',
  noPrice: 'No price is set for this distance.',
  priceChanged: 'The amount has changed to {{price}}.',
  dateOutOfRange: 'Choose a start from {{first}} to {{last}}.',
  passLimitExceeded:
    'This route is {{km}}, over the {{limit}} limit of this pass.',
  passIsPersonal: 'A pass is for one named holder.',
  holderNotChild: 'A child pass is for holders of primary school age or under.',
  schoolLevelMismatch: 'A child cannot hold a high school or university pass.',
  profileRequired: 'The rider must first enter their name and date of birth.',
  linkRequired: 'This account is no longer linked to yours.',
  ticketInUse: 'This ticket is in use and can no longer be refunded.',
  notUsable: 'This ticket cannot be stamped now.',
  notRefundable: 'This ticket cannot be refunded.',
  inviteInvalid: 'That invite code is wrong, used or expired.',
  tooManyStations: 'My station is full (maximum {{max}}). Remove one first.',
  birthDateLocked:
    'The date of birth cannot change while you hold a ticket priced by age.',
  activePassExists:
    'You have an active pass. Refund it, or wait until it ends.',
  paymentInProgress: 'A payment is in progress. Wait until it finishes.',
  notOnSale: 'This ticket is not on sale for that date.',
  notOnSale_saleNotStarted: 'This ticket goes on sale on {{day}}.',
  notOnSale_saleEnded: 'This ticket was on sale until {{day}}.',
  notOnSale_buyAhead:
    'This ticket must be bought ahead. Its earliest start is {{day}}.',
  notValidThatDay: 'This ticket cannot be used on one of those days.',
  notValidThatDay_outsideTravelPeriod:
    '{{day}} is outside this ticket’s travel period.',
  notValidThatDay_blackout: 'This ticket is not valid on {{day}}.',
  notValidThatDay_weekdaysOnly:
    'This ticket is for weekdays only, so not for {{day}}.',
  notValidThatDay_holidaysOnly:
    'This ticket is for weekends and public holidays only, so not for {{day}}.',
  holderIsChild: 'This holder is a child, and needs a child pass.',
  passOverlaps:
    'The holder already has a pass for this route on some of those days.',
  notDisplayPhone: 'Only the phone that shows your tickets can do this.',
  displayMoveLimit:
    'Tickets can move to another phone 3 times in 30 days. Contact the railway.',
  otherPhoneMayShow:
    'Your previous phone may still show this ticket. Open the app on it while online. If it is lost, refund from {{day}} or contact the railway.',
  otherPhoneMayShow_untilItEnds:
    'Your previous phone may still show this ticket. Open the app on it while online. If it is lost, contact the railway before the ticket ends.',
  emailTaken: 'Another account uses this email address.',
  updateRequired: 'Update the app to do this. Your tickets still show.',
  refused: 'The server refused this request.',
};
