import { fileCleanup, testCleanup } from '../cleanup';

afterEach(testCleanup.runTasks);
afterAll(fileCleanup.runTasks);
