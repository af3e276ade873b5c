import axios from 'axios';

const REQUEST_TIMEOUT_MS = 8_000;

/** For a request with a large body, which a slow connection needs longer for. */
export const UPLOAD_TIMEOUT_MS = 120_000;

/** The one HTTP client. React Native would send and keep cookies unless told not to. */
export const client = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  withCredentials: false,
});
