import { expect } from '@playwright/test';

/** Calls the API as one member, and asserts that each call succeeds. */
export class ApiClient {
  constructor(request, tokens = undefined) {
    this.request = request;
    this.tokens = tokens;
  }

  get(path, params = {}) {
    return this.sendRequest('GET', path, { params });
  }

  post(path, data = {}) {
    return this.sendRequest('POST', path, { data });
  }

  put(path, data) {
    return this.sendRequest('PUT', path, { data });
  }

  patch(path, data) {
    return this.sendRequest('PATCH', path, { data });
  }

  async sendRequest(method, path, options) {
    const headers = this.tokens && { Authorization: `Bearer ${this.tokens.accessToken}` };
    const response = await this.request.fetch(`/api${path}`, { method, headers, ...options });
    const text = await response.text();
    expect(response.ok(), `${method} ${path}: ${text}`).toBe(true);
    return text ? JSON.parse(text) : null;
  }
}
