import type {
  NavigatorScreenParams,
  StaticScreenProps,
} from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { AccountRoutes } from './account-routes.type';
import type { PassRoutes } from './pass-routes.type';
import type { PurchaseRoutes } from './purchase-routes.type';
import type { StationRoutes } from './station-routes.type';
import type { TicketRoutes } from './ticket-routes.type';

export type TabRoutes = {
  Home: undefined;
  MyTickets: undefined;
  MyStation: undefined;
  Settings: undefined;
};

export type Routes = AccountRoutes &
  PurchaseRoutes &
  PassRoutes &
  TicketRoutes &
  StationRoutes & {
    SignIn: undefined;
    SignInAgain: undefined;
    ProfileSetup: undefined;
    EditProfile: undefined;
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Recipient: undefined;
    /** Pays for the draft's order, or with `ticketId` goes on with a purchase under way. */
    Payment: { ticketId: string } | undefined;
    Bought: undefined;
    Cards: undefined;
  };

export type ScreenProps<Name extends keyof Routes> = StaticScreenProps<
  Routes[Name]
>;

type Source<Screen> =
  { load: () => Promise<{ default: Screen }> } | { screen: Screen };

/** A module's screens. One given by `load` stays out of the start-up code. */
export type RouteTable = {
  [Name in keyof Routes]?: Source<ComponentType<ScreenProps<Name>>> & {
    /** Without one, the screen has no header bar. */
    title?: ParseKeys;
    /** A task of its own: slides up, and closes with a cross. */
    task?: true;
  };
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
