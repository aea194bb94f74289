import { disconnectFromEmulators } from "../fakes/connectToEmulators";

afterAll(disconnectFromEmulators);
