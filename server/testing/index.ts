export { startTestServer, type TestClient, type TestServer, type TestUser } from './server';
