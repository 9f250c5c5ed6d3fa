//! Lets SQLx's queries run on `&Pool`.

use async_stream::try_stream;
use futures_util::TryStreamExt;
use futures_util::future::BoxFuture;
use futures_util::stream::BoxStream;
use sqlx::postgres::{PgQueryResult, PgRow, PgStatement, PgTypeInfo};
use sqlx::{Describe, Either, Execute, Executor, Postgres, SqlStr};

use super::Pool;

impl<'pool> Executor<'pool> for &'pool Pool {
    type Database = Postgres;

    fn fetch_many<'future, 'query: 'future, Query: 'query + Execute<'query, Postgres>>(
        self,
        query: Query,
    ) -> BoxStream<'future, sqlx::Result<Either<PgQueryResult, PgRow>>>
    where
        'pool: 'future,
    {
        Box::pin(try_stream! {
            let mut connection = self.acquire().await?;
            let mut results = connection.fetch_many(query);
            while let Some(result) = results.try_next().await? {
                yield result;
            }

            drop(results);
            connection.return_to_pool();
        })
    }

    fn fetch_optional<'future, 'query: 'future, Query: 'query + Execute<'query, Postgres>>(
        self,
        query: Query,
    ) -> BoxFuture<'future, sqlx::Result<Option<PgRow>>>
    where
        'pool: 'future,
    {
        Box::pin(async move {
            let mut connection = self.acquire().await?;
            let row = connection.fetch_optional(query).await?;
            connection.return_to_pool();
            Ok(row)
        })
    }

    fn prepare_with<'future>(
        self,
        sql: SqlStr,
        parameters: &'future [PgTypeInfo],
    ) -> BoxFuture<'future, sqlx::Result<PgStatement>>
    where
        'pool: 'future,
    {
        Box::pin(async move { self.acquire().await?.prepare_with(sql, parameters).await })
    }

    fn describe<'future>(self, sql: SqlStr) -> BoxFuture<'future, sqlx::Result<Describe<Postgres>>>
    where
        'pool: 'future,
    {
        Box::pin(async move { self.acquire().await?.describe(sql).await })
    }
}
