import type { transit_realtime as official } from 'gtfs-realtime-bindings';

// The bindings' types, with the later fields of realtime.schema.ts.

export type TripDescriptor = official.ITripDescriptor & {
  modifiedTrip?: {
    modificationsId?: string;
    affectedTripId?: string;
    startTime?: string;
    startDate?: string;
  } | null;
};

export type StopEvent = official.TripUpdate.IStopTimeEvent & {
  scheduledTime?: number;
};

export interface StopUpdate extends official.TripUpdate.IStopTimeUpdate {
  arrival?: StopEvent | null;
  departure?: StopEvent | null;
  stopTimeProperties?: {
    assignedStopId?: string;
    stopHeadsign?: string;
    pickupType?: number;
    dropOffType?: number;
  } | null;
}

export interface TripUpdate extends official.ITripUpdate {
  trip: TripDescriptor;
  stopTimeUpdate?: StopUpdate[];
  tripProperties?:
    (official.TripUpdate.ITripProperties & { tripHeadsign?: string }) | null;
}

export interface Vehicle extends official.IVehiclePosition {
  trip?: TripDescriptor | null;
}

export type StopSelector = Pick<StopUpdate, 'stopSequence' | 'stopId'>;

export interface Modification {
  startStopSelector?: StopSelector | null;
  endStopSelector?: StopSelector | null;
  propagatedModificationDelay?: number;
  replacementStops?: { stopId?: string; travelTimeToStop?: number }[];
}

export interface TripModifications {
  selectedTrips: { tripIds: string[] }[];
  startTimes?: string[];
  serviceDates: string[];
  modifications: Modification[];
}

export interface NewStop {
  stopId: string;
  stopName?: { translation: { text: string; language?: string }[] } | null;
  parentStation?: string;
}

export interface Entity {
  id: string;
  isDeleted?: boolean;
  tripUpdate?: TripUpdate | null;
  vehicle?: Vehicle | null;
  stop?: NewStop | null;
  tripModifications?: TripModifications | null;
}
