import axios from 'axios';
import { ApiError } from './apiError';
import type { ApiClient, ApiRequest } from './types';

function toApiError(error: unknown): unknown {
  if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  if (error.response) return ApiError.fromResponse(error.response.status, error.response.data);
  return ApiError.unanswered(error.code === 'ETIMEDOUT' ? 'request_timeout' : 'network');
}

export function createAxiosClient(origin: string): ApiClient {
  const client = axios.create({ baseURL: `${origin}/api`, transitional: { clarifyTimeoutError: true } });
  return {
    async send<Answer>({ method, path, query, body, token, timeoutMs, signal }: ApiRequest) {
      try {
        const response = await client.request<Answer>({
          method,
          url: path,
          params: query,
          data: body,
          headers: token ? { Authorization: `Bearer ${token}` } : {},
          timeout: timeoutMs,
          signal,
        });
        return response.data;
      } catch (error) {
        throw toApiError(error);
      }
    },
  };
}
