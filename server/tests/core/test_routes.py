from fastapi.routing import APIRoute, iter_route_contexts

from app.auth.dependencies import PermissionCheck, allow_anonymous


def declares_access(route):
    checks = [declared.dependency for declared in route.dependencies]
    return any(check is allow_anonymous or isinstance(check, PermissionCheck) for check in checks)


def test_every_route_declares_permission(app):
    routes = [
        route
        for route in iter_route_contexts(app.routes)
        if isinstance(route.original_route, APIRoute) and route.path != app.openapi_url
    ]

    assert routes
    assert [route.name for route in routes if not declares_access(route)] == []
