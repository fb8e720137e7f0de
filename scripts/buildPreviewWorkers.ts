import { buildWorkers } from './desktop/buildWorkers';

buildWorkers('dev');
