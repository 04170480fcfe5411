export { BrokerListScreen as default } from '../../components/brokers/BrokerListScreen';
