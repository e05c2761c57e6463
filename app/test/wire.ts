import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { ApiError } from '../src/core/api-error.util';
import * as http from '../src/core/http.service';

const { exchange } = http;

export type Deliver = () => Promise<AxiosResponse>;
/** `call` reads like `POST /tickets/…/payment`. `deliver` takes it to the real server. */
export type Wire = (
  call: string,
  deliver: Deliver,
  request: AxiosRequestConfig,
) => Promise<AxiosResponse>;

export const lost = () => Promise.reject(new ApiError('unreachable'));

/** Puts a test between the app and the real server, until the mocks are restored. */
export function tapWire(wire: Wire) {
  jest
    .spyOn(http, 'exchange')
    .mockImplementation(request =>
      wire(
        `${request.method ?? 'GET'} ${request.url}`,
        () => exchange(request),
        request,
      ),
    );
}
