import { SERVER_TIME_HEADER, getHealth } from '@railticket/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { ApiError } from './api-error.util';
import { watchDeviceNetwork, watchFocus } from './device-signals.service';
import { exchange } from './http.service';

// The app is online when our own server answers. What the device says is only
// a hint: it can be wrong both ways. React Query's `onlineManager` holds the verdict.

/** A call or a probe that is silent for this long casts doubt on the network. */
const PATIENCE_MS = 4000;
const FIRST_PROBE_PAUSE_MS = 500;
const LONGEST_PROBE_PAUSE_MS = 8000;

let deviceConnected = true;
let answers = 0;
let deviceChanges = 0;
let probes = 0;
let probing = false;
let probePauseMs = FIRST_PROBE_PAUSE_MS;
let nextProbe: ReturnType<typeof setTimeout> | undefined;
let stopWatching: (() => void) | undefined;

/** A proxy or a Wi-Fi sign-in page can answer in the server's place. */
const isOurs = ({ headers }: AxiosResponse) => SERVER_TIME_HEADER in headers;

function noteAnswer() {
  answers += 1;
  probing = false;
  probePauseMs = FIRST_PROBE_PAUSE_MS;
  clearTimeout(nextProbe);
  onlineManager.setOnline(true);
}

/** Calls `onSilence` if the request fails or stalls while no other is answered either. */
async function watched(request: AxiosRequestConfig, onSilence: () => void) {
  const before = { answers, deviceChanges };
  const timer = setTimeout(
    () => answers === before.answers && onSilence(),
    PATIENCE_MS,
  );
  try {
    const response = await exchange(request);
    if (!isOurs(response)) {
      throw new ApiError('unreachable');
    }
    // An answer from before the network went proves nothing about now.
    if (deviceConnected || deviceChanges === before.deviceChanges) {
      noteAnswer();
    }
    return response;
  } catch (error) {
    if (answers === before.answers) {
      onSilence();
    }
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** One failed call may be that call's own trouble, so the cheapest one decides. */
function probe() {
  if (probing || !focusManager.isFocused()) {
    return;
  }
  probing = true;
  clearTimeout(nextProbe);
  const thisProbe = ++probes;
  // A slow answer that comes after all still puts the app back online.
  watched({ url: getHealth.path }, () => {
    if (probing && thisProbe === probes) {
      goOffline();
    }
  }).catch(() => {});
}

function goOffline() {
  probing = false;
  onlineManager.setOnline(false);
  nextProbe = setTimeout(probe, probePauseMs);
  probePauseMs = Math.min(probePauseMs * 2, LONGEST_PROBE_PAUSE_MS);
}

/** An exchange with our own server, which also tells the app whether it is online. */
export const askServer = (request: AxiosRequestConfig) =>
  watched(request, probe).catch((error: ApiError) => {
    throw deviceConnected ||
      onlineManager.isOnline() ||
      error.code === 'timeout'
      ? error
      : new ApiError('offline');
  });

function noteDeviceNetwork(connected: boolean) {
  if (connected !== deviceConnected) {
    deviceConnected = connected;
    deviceChanges += 1;
    if (!connected) {
      onlineManager.setOnline(false);
    }
  }
  if (!onlineManager.isOnline()) {
    probeAfresh();
  }
}

function probeAfresh() {
  probing = false;
  probePauseMs = FIRST_PROBE_PAUSE_MS;
  probe();
}

export function watchConnectivity() {
  stopWatching?.();
  deviceConnected = true;
  probing = false;
  // React Query would otherwise take the browser's word.
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(true);
  watchFocus();
  const stops = [
    watchDeviceNetwork(noteDeviceNetwork),
    focusManager.subscribe(() => onlineManager.isOnline() || probeAfresh()),
  ];
  stopWatching = () => stops.forEach(stop => stop());
}
