//! Access tokens: short-lived JWTs that name a session row.

use chrono::{TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Serialize, Deserialize)]
struct Claims {
    #[serde(rename = "sid")]
    session_id: Uuid,
    #[serde(rename = "exp")]
    expires_at: i64,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> jsonwebtoken::errors::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.leeway = 0;

        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn issue_access_token(&self, session_id: Uuid) -> ApiResult<String> {
        let claims =
            Claims { session_id, expires_at: (Utc::now() + ACCESS_TOKEN_LIFETIME).timestamp() };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    /// Returns the session id of a token that is authentic and has not expired.
    pub fn verify_access_token(&self, token: &str) -> Option<Uuid> {
        let token = jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation);
        token.ok().map(|token| token.claims.session_id)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn rejects_an_expired_token() {
        let keys = TokenKeys::new("secret").unwrap();
        let claims = Claims { session_id: Uuid::new_v4(), expires_at: Utc::now().timestamp() - 2 };
        let token = jsonwebtoken::encode(&Header::default(), &claims, &keys.encoding_key).unwrap();

        assert_eq!(keys.verify_access_token(&token), None);
    }

    #[test]
    fn rejects_a_token_signed_with_another_secret() {
        let token = TokenKeys::new("first").unwrap().issue_access_token(Uuid::new_v4()).unwrap();

        assert_eq!(TokenKeys::new("second").unwrap().verify_access_token(&token), None);
    }
}
