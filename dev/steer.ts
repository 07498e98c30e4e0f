/** Calls the stand-in server's controls: GET without a body, POST with one. */
export const steererFor =
  (standInsUrl: string) =>
  async <Reply = unknown>(path: string, body?: object): Promise<Reply> => {
    const response = await fetch(
      standInsUrl + path,
      body && { method: 'POST', body: JSON.stringify(body) },
    );
    if (!response.ok) throw new Error(`${path}: ${response.status} ${await response.text()}`);
    return (await response.json()) as Reply;
  };
