/** Client for the development server's /dev routes, shared by Jest and Playwright. */
import axios from "axios";

/** Returns TEST_API_URL, or else starts this run's temporary server. */
export async function getRealServerUrl(): Promise<string> {
  if (process.env.TEST_API_URL) return process.env.TEST_API_URL;
  const { data } = await axios.post(
    process.env.TEST_SERVER_LAUNCHER_URL!,
    null,
    { proxy: false },
  );
  if (data.error) throw new Error(data.error);
  return data.url;
}
