import {ApiError} from '../../api/apiError';
import type {BillingProduct} from '../../services/billing';
import {baseApi} from '../baseApi';
import {createQueryFn} from '../createQueryFn';

const productsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listProducts: build.query<BillingProduct[], void>({
      queryFn: createQueryFn(async (_, {services}) => {
        if (!(await services.connectivity.isOnline())) {
          throw new ApiError('offline', 'listProducts');
        }
        return services.billing.listProducts();
      }),
      // Prices follow the store account, which can change between two visits.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {useListProductsQuery} = productsApi;
