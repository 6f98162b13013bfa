/** Sends JSON to one server. A response outside 2xx throws, except through `send`. */
export class HttpClient {
  constructor(
    private readonly baseUrl: string,
    readonly token?: string,
  ) {}

  send(method: string, path: string, body?: object): Promise<Response> {
    const headers = new Headers();
    if (this.token) headers.set('Authorization', `Bearer ${this.token}`);
    if (body) headers.set('Content-Type', 'application/json');
    return fetch(this.baseUrl + path, { method, headers, body: body && JSON.stringify(body) });
  }

  get<Result>(path: string) {
    return this.requestJson<Result>('GET', path);
  }

  post<Result>(path: string, body?: object) {
    return this.requestJson<Result>('POST', path, body);
  }

  put<Result>(path: string, body: object) {
    return this.requestJson<Result>('PUT', path, body);
  }

  patch<Result>(path: string, body: object) {
    return this.requestJson<Result>('PATCH', path, body);
  }

  delete(path: string) {
    return this.requestJson<void>('DELETE', path);
  }

  private async requestJson<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Result);
  }
}
