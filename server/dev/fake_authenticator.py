"""A WebAuthn authenticator in software. It holds one passkey and verifies every user."""

import json
from dataclasses import dataclass
from hashlib import sha256
from typing import Any

import cbor2
from cryptography.hazmat.primitives.asymmetric import ec, ed25519, padding, rsa
from cryptography.hazmat.primitives.hashes import SHA256
from webauthn.helpers import bytes_to_base64url
from webauthn.helpers.cose import COSECRV, COSEKTY, COSEAlgorithmIdentifier, COSEKey

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_CREDENTIAL_FLAG = 0x40
ANONYMOUS_AAGUID = bytes(16)

PrivateKey = ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey | ed25519.Ed25519PrivateKey


def build_cose_key(private_key: PrivateKey) -> dict[int, int | bytes]:
    match private_key:
        case ec.EllipticCurvePrivateKey():
            point = private_key.public_key().public_numbers()
            return {
                COSEKey.KTY: COSEKTY.EC2,
                COSEKey.ALG: COSEAlgorithmIdentifier.ECDSA_SHA_256,
                COSEKey.CRV: COSECRV.P256,
                COSEKey.X: point.x.to_bytes(32),
                COSEKey.Y: point.y.to_bytes(32),
            }
        case rsa.RSAPrivateKey():
            numbers = private_key.public_key().public_numbers()
            return {
                COSEKey.KTY: COSEKTY.RSA,
                COSEKey.ALG: COSEAlgorithmIdentifier.RSASSA_PKCS1_v1_5_SHA_256,
                COSEKey.N: numbers.n.to_bytes(private_key.key_size // 8),
                COSEKey.E: numbers.e.to_bytes(3),
            }
        case ed25519.Ed25519PrivateKey():
            return {
                COSEKey.KTY: COSEKTY.OKP,
                COSEKey.ALG: COSEAlgorithmIdentifier.EDDSA,
                COSEKey.CRV: COSECRV.ED25519,
                COSEKey.X: private_key.public_key().public_bytes_raw(),
            }


def sign_data(private_key: PrivateKey, data: bytes) -> bytes:
    match private_key:
        case ec.EllipticCurvePrivateKey():
            return private_key.sign(data, ec.ECDSA(SHA256()))
        case rsa.RSAPrivateKey():
            return private_key.sign(data, padding.PKCS1v15(), SHA256())
        case ed25519.Ed25519PrivateKey():
            return private_key.sign(data)


@dataclass(frozen=True)
class FakeAuthenticator:
    private_key: PrivateKey
    credential_id: bytes
    user_handle: bytes
    origin: str
    rp_id: str
    sign_count: int = 0
    flags: int = USER_PRESENT_FLAG | USER_VERIFIED_FLAG

    def create_attestation(self, challenge: str) -> dict[str, Any]:
        """Return what `navigator.credentials.create` would, as JSON."""
        authenticator_data = (
            self._build_authenticator_data(self.flags | ATTESTED_CREDENTIAL_FLAG)
            + ANONYMOUS_AAGUID
            + len(self.credential_id).to_bytes(2)
            + self.credential_id
            + cbor2.dumps(build_cose_key(self.private_key))
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", challenge),
            attestationObject=cbor2.dumps(attestation),
        )

    def create_assertion(self, challenge: str) -> dict[str, Any]:
        """Return what `navigator.credentials.get` would, as JSON."""
        authenticator_data = self._build_authenticator_data(self.flags)
        client_data = self._build_client_data("webauthn.get", challenge)
        signed_data = authenticator_data + sha256(client_data).digest()
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=sign_data(self.private_key, signed_data),
            userHandle=self.user_handle,
        )

    def _build_authenticator_data(self, flags: int) -> bytes:
        return sha256(self.rp_id.encode()).digest() + bytes([flags]) + self.sign_count.to_bytes(4)

    def _build_client_data(self, ceremony_type: str, challenge: str) -> bytes:
        client_data = {"type": ceremony_type, "challenge": challenge, "origin": self.origin}
        return json.dumps(client_data).encode()

    def _build_credential(self, **response: bytes) -> dict[str, Any]:
        return {
            "id": bytes_to_base64url(self.credential_id),
            "rawId": bytes_to_base64url(self.credential_id),
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
