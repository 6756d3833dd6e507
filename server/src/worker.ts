import { runWorkerProcess } from './jobs/workerProcess';

void runWorkerProcess();
