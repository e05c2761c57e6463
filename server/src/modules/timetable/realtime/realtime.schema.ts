import protobuf from 'protobufjs';

/**
 * The GTFS-Realtime fields that are read. The official bindings that run on Node 20 skip
 * the later ones. None is required here, so that one faulty entity costs no others.
 */
const { root } = protobuf.parse(`
  message FeedMessage {
    optional FeedHeader header = 1;
    repeated FeedEntity entity = 2;
  }
  message FeedHeader {
    optional string gtfs_realtime_version = 1;
    optional int32 incrementality = 2;
    optional uint64 timestamp = 3;
  }
  message FeedEntity {
    optional string id = 1;
    optional bool is_deleted = 2;
    optional TripUpdate trip_update = 3;
    optional VehiclePosition vehicle = 4;
    optional Stop stop = 7;
    optional TripModifications trip_modifications = 8;
  }

  message TripDescriptor {
    optional string trip_id = 1;
    optional string start_time = 2;
    optional string start_date = 3;
    optional int32 schedule_relationship = 4;
    optional string route_id = 5;
    optional uint32 direction_id = 6;
    optional ModifiedTripSelector modified_trip = 7;
  }
  message ModifiedTripSelector {
    optional string modifications_id = 1;
    optional string affected_trip_id = 2;
    optional string start_time = 3;
    optional string start_date = 4;
  }

  message TripUpdate {
    optional TripDescriptor trip = 1;
    repeated StopTimeUpdate stop_time_update = 2;
    optional uint64 timestamp = 4;
    optional int32 delay = 5;
    optional TripProperties trip_properties = 6;
  }
  message TripProperties {
    optional string trip_id = 1;
    optional string start_date = 2;
    optional string start_time = 3;
    optional string trip_headsign = 5;
  }
  message StopTimeUpdate {
    optional uint32 stop_sequence = 1;
    optional StopTimeEvent arrival = 2;
    optional StopTimeEvent departure = 3;
    optional string stop_id = 4;
    optional int32 schedule_relationship = 5;
    optional StopTimeProperties stop_time_properties = 6;
  }
  message StopTimeEvent {
    optional int32 delay = 1;
    optional int64 time = 2;
    optional int64 scheduled_time = 4;
  }
  message StopTimeProperties {
    optional string assigned_stop_id = 1;
    optional string stop_headsign = 2;
    optional int32 pickup_type = 3;
    optional int32 drop_off_type = 4;
  }

  message VehiclePosition {
    optional TripDescriptor trip = 1;
    optional Position position = 2;
    optional uint32 current_stop_sequence = 3;
    optional int32 current_status = 4 [default = 2];
    optional uint64 timestamp = 5;
    optional string stop_id = 7;
  }
  message Position {
    optional float latitude = 1;
    optional float longitude = 2;
  }

  message TripModifications {
    repeated SelectedTrips selected_trips = 1;
    repeated string start_times = 2;
    repeated string service_dates = 3;
    repeated Modification modifications = 4;
  }
  message SelectedTrips {
    repeated string trip_ids = 1;
  }
  message Modification {
    optional StopSelector start_stop_selector = 1;
    optional StopSelector end_stop_selector = 2;
    optional int32 propagated_modification_delay = 3;
    repeated ReplacementStop replacement_stops = 4;
  }
  message StopSelector {
    optional uint32 stop_sequence = 1;
    optional string stop_id = 2;
  }
  message ReplacementStop {
    optional int32 travel_time_to_stop = 1;
    optional string stop_id = 2;
  }

  message Stop {
    optional string stop_id = 1;
    optional TranslatedString stop_name = 3;
    optional string parent_station = 11;
  }
  message TranslatedString {
    repeated Translation translation = 1;
  }
  message Translation {
    optional string text = 1;
    optional string language = 2;
  }
`);

export const FeedMessage = root.lookupType('FeedMessage');
export const FeedHeader = root.lookupType('FeedHeader');
export const FeedEntity = root.lookupType('FeedEntity');
