import { testOrderRepositoryContract } from '../../server/test/orderRepositoryContract';
import { createMemoryOrderRepository } from './memoryOrderRepository';

testOrderRepositoryContract(createMemoryOrderRepository);
